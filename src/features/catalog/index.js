export {default as CatalogScreen} from './CatalogScreen';
export {default as CatalogListScreen} from './CatalogListScreen';

export {default as CatalogScreen} from './CatalogScreen';

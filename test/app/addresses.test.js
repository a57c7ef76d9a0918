import * as screens from '../../src/navigation/laterScreens';
import {addressOf, placeAt} from '../../src/navigation/addresses';

const params = {
  topicId: 'food',
  scopeId: 'food.A1',
  wordId: 'caffè/ristretto?',
  listId: 'list',
  catalogId: 'bar',
  status: 'mastered',
  tense: 'presente',
};

const routes = Object.keys(screens).filter(
  name => !/^(Recovery|ReviewReadAhead|[a-z])/.test(name),
);

test.each(routes)('%s is found at its own address', name => {
  expect(placeAt(addressOf({name, params}))).toEqual({name, params});
});

import {act, screen} from '@testing-library/react-native';
import {impactAsync} from 'expo-haptics';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  createList,
  launch,
  launchWithProgress,
  pass,
  press,
  progressOf,
  rate,
  shows,
  tap,
  textOf,
  type,
} from '../support/app';
import {disk} from '../support/sqlite';

const studyFood = async () => {
  await launch();
  await tap('quick-food');
};

const drawnAnywhere = text =>
  screen.queryAllByText(text, {includeHiddenElements: true}).length > 0;

describe('a topic', () => {
  test('opens on a live card whose answer its list keeps back', async () => {
    await launch();
    await tap('tab-topics', 'topic-food');
    expect(textOf('first-card')).toContain('il pane');
    expect(drawnAnywhere('bread')).toBe(false);
    await tap('first-card');
    expect(textOf('card-translation')).toBe('bread');
    expect(textOf('session-progress')).toBe('0/20');
  });

  test('keeps to the chosen level', async () => {
    await launch();
    await tap('tab-topics', 'level-B1', 'topic-food', 'start');
    await rate('good');
    expect(
      disk.value('SELECT level FROM word JOIN progress ON id = word_id'),
    ).toBe('B1');
  });

  test('finds a verb by one of its forms, with each tense in full', async () => {
    await launch();
    await tap('tab-topics', 'topic-verbs');
    await type('search', 'VADO');
    await tap('word-row');
    expect(textOf('word-term')).toBe('andare');
    expect(
      screen.getByLabelText('Irregular: vado, vai, va, vanno'),
    ).toBeVisible();
    await tap('show-passato-prossimo');
    expect(screen.getByText('siamo andati/e')).toBeVisible();
  });
});

describe('one card takes one rating', () => {
  test('two taps 80 ms apart flip it and do not rate it', async () => {
    await studyFood();
    press('card');
    await pass(80);
    press('card');
    press('rate-good');
    await pass(500);
    expect(textOf('card-translation')).toBe('bread');
    expect(disk.count('review_log')).toBe(0);
  });

  test('taps every 100 ms on Good are accepted within 300 ms', async () => {
    await studyFood();
    press('show-answer');
    let elapsed = 0;
    while (disk.count('review_log') === 0 && elapsed < 1000) {
      await pass(100);
      elapsed += 100;
      press('rate-good');
      await pass();
    }
    expect(elapsed).toBe(200);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('Good tapped twice during a slow write makes one log, and undo works', async () => {
    await studyFood();
    await tap('card');
    disk.beforeSql = sql =>
      sql === 'COMMIT' && new Promise(resolve => setTimeout(resolve, 2000));
    await tap('rate-good', 'rate-good');
    expect(textOf('card-term')).toBe('il pane');
    await pass(2000);
    disk.beforeSql = null;
    expect(disk.count('review_log')).toBe(1);
    await tap('undo');
    expect([textOf('card-term'), textOf('session-progress')]).toEqual([
      'il pane',
      '0/20',
    ]);
    expect(disk.count('review_log')).toBe(0);
  });

  test('a double tap on Good does not show the next answer', async () => {
    await studyFood();
    await tap('card');
    press('rate-good');
    await pass(80);
    press('show-answer');
    await pass(500);
    expect(textOf('card-term')).toBe("l'acqua");
    expect(drawnAnywhere('water')).toBe(false);
  });
});

test('a failed write keeps the card and says so, and a retry works', async () => {
  await studyFood();
  disk.beforeSql = sql => {
    if (sql.includes('INTO card_change')) {
      throw new Error('database or disk is full');
    }
  };
  await rate('good');
  expect(textOf('save-error')).toContain('Could not save');
  expect(textOf('card-term')).toBe('il pane');
  expect([disk.count('review_log'), disk.count('progress')]).toEqual([0, 0]);
  disk.beforeSql = null;
  await tap('rate-good');
  expect(shows('save-error')).toBe(false);
  expect([textOf('session-progress'), disk.count('review_log')]).toEqual([
    '1/20',
    1,
  ]);
});

test('marks move on, write no log and spend no allowance', async () => {
  await studyFood();
  await tap('mark-mastered', 'mark-learning');
  expect(textOf('session-progress')).toBe('2/20');
  await tap('leave');
  expect([textOf('learned-count'), textOf('in-progress-count')]).toEqual([
    '1',
    '1',
  ]);
  expect(screen.getByText('20 new words left today')).toBeVisible();
  expect(disk.count('review_log')).toBe(0);
});

test('the summary counts every rating, and undo goes back from it step by step', async () => {
  await launchWithProgress({count: 2});
  await tap('review-now');
  await rate('again', 'easy', 'hard');
  expect(
    ['again', 'hard', 'good', 'easy'].map(rating => textOf(`count-${rating}`)),
  ).toEqual(['1', '1', '0', '1']);
  expect(screen.getByText('Missed: 1')).toBeVisible();
  expect(textOf('next-review')).toBe('Next review tomorrow.');
  await tap('undo', 'undo', 'undo');
  expect(screen.getByTestId('undo')).toBeDisabled();
  expect(progressOf('pane')).toMatchObject({lapses: 0, reps: 1, ease: 2.5});
  await tap('leave');
  expect(textOf('due-count')).toBe('2');
});

test('with 1,400 words due all are queued, Again returns after three, and 20 is a place to stop', async () => {
  await launchWithProgress({count: 1400, where: 'true'});
  await tap('review-now');
  expect(textOf('session-progress')).toBe('0/1400');
  const first = textOf('card-term');
  await rate('again', 'good', 'good', 'good');
  expect(textOf('card-term')).toBe(first);
  await tap(...Array(16).fill('mark-learning'));
  expect(shows('break')).toBe(false);
  await tap('mark-learning', 'stop-here');
  expect(textOf('next-review')).toBe('1,380 cards still due.');
  await tap('next-step');
  expect([shows('card'), textOf('session-progress')]).toEqual([
    true,
    '20/1400',
  ]);
});

test.each([
  [150, ['good']],
  [-150, ['again']],
  [40, []],
])(
  'a swipe of %i pt on a flipped card rates %j',
  async (translationX, expected) => {
    await studyFood();
    await tap('card');
    act(() =>
      fireGestureHandler(getByGestureTestId('swipe'), [
        {translationX: 0},
        {translationX, velocityX: 0},
      ]),
    );
    await pass(300);
    expect(
      disk.all('SELECT rating FROM review_log').map(log => log.rating),
    ).toEqual(expected);
  },
);

test('the answer is announced once, and Italian is marked as Italian', async () => {
  await studyFood();
  expect(screen.getByTestId('card-term')).toHaveProp(
    'accessibilityLanguage',
    'it',
  );
  await tap('card', 'card', 'card-star');
  const announced =
    AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announced).toEqual(['il pane', 'bread']);
});

if (Platform.OS === 'android') {
  test('the back button leaves during a write, and the rating is kept', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await studyFood();
    await tap('card');
    press('rate-good');
    act(() => listening.mock.calls.at(-1)[1]());
    await pass(250);
    expect(textOf('continue-session')).toContain('Food · 1/20');
  });
}

test('the first session explains its buttons in a line that then goes away', async () => {
  await studyFood();
  const lines = [];
  for (const id of Array(3).fill(['card', 'rate-good']).flat()) {
    lines.push(textOf('first-lesson'));
    await tap(id);
  }
  expect(lines.join()).toMatch(/Again if.*Mark mastered.*1 day/);
  expect(shows('first-lesson')).toBe(false);
  await tap('leave', 'quick-verbs');
  expect(shows('first-lesson')).toBe(false);
});

test('the summary calls no new word missed, and shows no ratings after only marks', async () => {
  await launch();
  await createList('Mine', [['uno', 'one']]);
  await tap('back', 'study-list');
  await rate('again', 'good');
  expect(textOf('summary')).toContain('New, worth another look: 1');
  expect(textOf('summary')).not.toMatch(/missed/i);
  await tap('undo', 'undo', 'mark-mastered');
  expect([textOf('count-marks'), shows('count-good')]).toEqual([
    '1 marked mastered',
    false,
  ]);
});

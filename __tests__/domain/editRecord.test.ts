import { editRecord } from '@/domain/editRecord';

import { buildGame, CREATION_TIME } from '../support/recordFactories';

const game = buildGame({ notes: 'Rain' });

it('stamps only the field group that changed', () => {
  const editedGame = editRecord(
    'game',
    game,
    { notes: 'Sun', date: game.date },
    CREATION_TIME + 50,
  );

  expect(editedGame.fieldUpdatedAt).toEqual({ ...game.fieldUpdatedAt, notes: CREATION_TIME + 50 });
});

it('stamps later than the previous edit when the clock is slow', () => {
  const editedGame = editRecord('game', game, { notes: 'Sun' }, CREATION_TIME - 3600000);

  expect(editedGame.fieldUpdatedAt.notes).toBe(CREATION_TIME + 1);
});

it('returns the same record when no value differs', () => {
  expect(editRecord('game', game, { notes: 'Rain' }, CREATION_TIME + 50)).toBe(game);
});

import { createHistory, recordChange, redoChange, undoChange } from './history';

const history = recordChange(recordChange(createHistory('a'), 'b'), 'c');

test('undo restores the previous state', () => {
  expect(undoChange(history).present).toBe('b');
});

test('redo reverses undo', () => {
  expect(redoChange(undoChange(history))).toEqual(history);
});

test('a change after undo discards the redo steps', () => {
  expect(recordChange(undoChange(history), 'd')).toMatchObject({ past: ['a', 'b'], future: [] });
});

test('consecutive changes with one merge key are one step', () => {
  const typed = recordChange(recordChange(history, 'cd', 'name'), 'cde', 'name');
  expect(undoChange(typed).present).toBe('c');
});

import { CardListSimulation } from './CardListSimulation';

const SEED = 1;
const OPERATION_COUNT = 10_000;
const MAX_PAUSE_MS = 800;

/** Repeated entries make an operation more frequent. */
const OPERATIONS = [
  ...([
    'editCard',
    'editCard',
    'editCard',
    'editCard',
    'editCard',
    'editCard',
    'undoEdit',
    'undoEdit',
  ] as const),
  ...(['renameCard', 'renameCard', 'enterBackground', 'enterBackground'] as const),
  ...(['createCard', 'duplicateCard', 'deleteCard', 'restartApplication'] as const),
];

jest.setTimeout(180_000);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('random operations on storage that delays and fails', () => {
  it('lose no completed save and restore no deleted card', async () => {
    const simulation = new CardListSimulation(SEED);
    await simulation.restartApplication();

    for (let index = 0; index < OPERATION_COUNT; index += 1) {
      await simulation[OPERATIONS[simulation.getRandomInteger(OPERATIONS.length)] ?? 'editCard']();
      await jest.advanceTimersByTimeAsync(simulation.getRandomInteger(MAX_PAUSE_MS));
      expect(simulation.violations).toEqual([]);
      simulation.verifyMemory();
      simulation.verifyStorage();
    }

    // Guards against a simulation that passes because it exercises nothing.
    expect(Math.min(...Object.values(simulation.completedCounts))).toBeGreaterThan(100);
  });
});

import { detectorOutputs, heatmapOf, landmarkOutputs } from '../testing/modelOutputs';
import { createTracker, firstStep, nextStep } from './trackerSteps';

const pictureOf = (width, height) => ({
  pixels: new Uint8Array(4 * width * height),
  width,
  height,
  bytesPerRow: 4 * width,
  channels: 'rgba',
});
const NEAR = { x: 0.5, y: 0.5, radius: 0.3 };
const FAR = { x: 0.25, y: 0.5, radius: 0.1 };
const FOLLOW = ['landmarksWarp', 'landmarks'];
const SEARCH = ['detectorWarp', 'detector'];

/** Plays one picture. `bodies` answers the landmark model's runs in turn. */
function track(tracker, { tMs = 0, people = [], bodies = [{}, {}], picture = pictureOf(400, 500) } = {}) {
  const models = [];
  let crop;
  let step = firstStep(tracker, picture, tMs);
  while (step.model !== null) {
    models.push(step.model);
    crop = step.crop;
    const answer = {
      detector: () => detectorOutputs(people),
      landmarks: () => landmarkOutputs(bodies.shift()),
    };
    step = nextStep(tracker, step, answer[step.model]?.() ?? [new ArrayBuffer(0)]);
  }
  return { models, crop, frame: step.frame };
}

function lockedOn(person) {
  const tracker = createTracker();
  track(tracker, { people: [person] });
  return tracker;
}

test('an empty room gives a frame without points, and costs no landmark run', () => {
  expect(track(createTracker(), { tMs: 7 })).toMatchObject({ models: SEARCH, frame: { tMs: 7, points: [] } });
});

test('points are fractions of the picture, with the world depth in picture widths', () => {
  const { models, frame } = track(createTracker(), { people: [NEAR] });
  const cropPx = 2.5 * NEAR.radius * 500;
  expect(models).toEqual([...SEARCH, ...FOLLOW]);
  expect(frame.points).toHaveLength(33);
  expect(frame.points[0]).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo((250 - 0.4 * cropPx) / 500),
    z: expect.closeTo((0.1 * cropPx) / 400),
    v: expect.closeTo(0.88),
  });
});

test('a point moves to the heat beside it', () => {
  const heatmap = heatmapOf([[0, 0.51, 0.1]]);
  const { frame, crop } = track(createTracker(), { people: [NEAR], bodies: [{ heatmap }] });
  expect(frame.points[0].x * 400).toBeCloseTo(200 + 0.01 * crop.sizePx, 0);
});

test('someone near is followed without the detector', () => {
  expect(track(lockedOn(NEAR), { tMs: 60_000 }).models).toEqual(FOLLOW);
});

test('the crop follows a real move at once, and damps jitter', () => {
  const moveAfter = (shift) => {
    const tracker = lockedOn(NEAR);
    const { crop } = track(tracker, { bodies: [{ shift }] });
    return (track(tracker).crop.x - crop.x) / crop.sizePx;
  };
  expect(moveAfter(0.05)).toBeCloseTo(0.05, 4);
  expect(moveAfter(0.002)).toBeLessThan(0.0005);
});

test.each([
  ['is no longer seen', { person: 0.2 }],
  ['shrinks to nothing', { top: 0.5 }],
  ['is not a number', { shift: NaN }],
])('when the body %s, the frame is empty and the next picture is searched', (_, body) => {
  const tracker = lockedOn(NEAR);
  expect(track(tracker, { bodies: [body] }).frame.points).toEqual([]);
  expect(track(tracker).models).toEqual(SEARCH);
});

test('a picture of another size is searched afresh', () => {
  expect(track(lockedOn(NEAR), { picture: pictureOf(500, 400) }).models).toEqual(SEARCH);
});

describe('while someone far away is followed', () => {
  test('the detector runs once a second', () => {
    const tracker = lockedOn(FAR);
    const searched = [500, 1000, 1500, 2000].map((tMs) =>
      track(tracker, { tMs }).models.includes('detector'),
    );
    expect(searched).toEqual([false, true, false, true]);
  });

  test('someone nearer takes the lock', () => {
    const tracker = lockedOn(FAR);
    track(tracker, { tMs: 1000, people: [FAR, NEAR] });
    expect(track(tracker, { tMs: 1033 }).crop.x).toBeCloseTo(200);
  });

  test.each([
    ['someone of the same size', { people: [{ ...FAR, x: 0.7 }] }],
    ['a detection that is nobody', { people: [NEAR], bodies: [{ person: 0 }, {}] }],
    ['a search that finds nobody', {}],
  ])('%s costs neither the lock nor the frame', (_, scene) => {
    expect(track(lockedOn(FAR), { tMs: 1000, ...scene }).frame.points[0].x).toBeCloseTo(75 / 400);
  });
});

import { JOINTS } from '../landmarks';
import { heatmapOf } from '../testing/modelOutputs';
import { relocateLegs } from './relocateLegs';

const { left, right } = JOINTS;
/** The left leg kicks level and the right one stands. */
const TRUTH = {
  [left.knee]: [0.69, 0.5],
  [left.ankle]: [0.875, 0.5],
  [left.heel]: [0.9, 0.52],
  [left.toe]: [0.9, 0.44],
  [right.knee]: [0.5, 0.69],
  [right.ankle]: [0.5, 0.875],
  [right.heel]: [0.48, 0.9],
  [right.toe]: [0.56, 0.9],
};
const BLOBS = Object.entries(TRUTH).map(([landmark, place]) => [Number(landmark), ...place]);
const everywhere = () => true;

/** The true body, except that each landmark in `adrift` lies at the given place with no heat. */
function bodyWith(adrift = {}) {
  return Array.from({ length: 33 }, (_, i) => {
    const [x, y] = adrift[i] ?? TRUTH[i] ?? [0.5, 0.5];
    return { x, y, heat: adrift[i] ? 0 : 0.8 };
  });
}

function expectTruePlaces(body) {
  for (const [landmark, x, y] of BLOBS) {
    expect([landmark, body[landmark].x, body[landmark].y]).toEqual([
      landmark,
      expect.closeTo(x),
      expect.closeTo(y),
    ]);
  }
}

const BETWEEN = {
  [left.knee]: [0.62, 0.57],
  [left.ankle]: [0.72, 0.65],
  [left.heel]: [0.73, 0.67],
  [left.toe]: [0.76, 0.65],
  [right.knee]: [0.57, 0.62],
  [right.ankle]: [0.65, 0.72],
  [right.heel]: [0.66, 0.74],
  [right.toe]: [0.69, 0.72],
};

test('legs that fell between the two true legs go to the nearer one each, feet included', () => {
  expectTruePlaces(relocateLegs(heatmapOf(BLOBS), bodyWith(BETWEEN), everywhere));
});

test('it does not matter which side the heat map gives a joint', () => {
  const allLeft = BLOBS.map(([landmark, x, y]) => [landmark % 2 ? landmark : landmark - 1, x, y]);
  expectTruePlaces(relocateLegs(heatmapOf(allLeft), bodyWith(BETWEEN), everywhere));
});

test("each knee goes with its own ankle, even when it lay nearer the other leg's", () => {
  const crossed = { ...BETWEEN, [left.knee]: BETWEEN[right.knee], [right.knee]: BETWEEN[left.knee] };
  expectTruePlaces(relocateLegs(heatmapOf(BLOBS), bodyWith(crossed), everywhere));
});

test('a foot without heat of its own is carried with its ankle', () => {
  const noToes = BLOBS.filter(([landmark]) => landmark < left.toe);
  const body = relocateLegs(heatmapOf(noToes), bodyWith(BETWEEN), everywhere);
  expect(body[left.toe].x - body[left.ankle].x).toBeCloseTo(0.04);
});

test("a hidden ankle is not put on the other leg's", () => {
  const body = bodyWith({ [left.ankle]: [0.7, 0.7] });
  expect(relocateLegs(heatmapOf([[left.ankle, ...TRUTH[right.ankle]]]), body, everywhere)).toEqual(body);
});

test("a knee is not put on someone else's, beyond the thigh's reach", () => {
  const body = bodyWith({ [left.knee]: [0.6, 0.6] });
  expect(relocateLegs(heatmapOf([[left.knee, 0.9, 0.7]]), body, everywhere)).toEqual(body);
});

test('a foot outside the picture stays outside', () => {
  const body = bodyWith({ [left.ankle]: [0.97, 0.5] });
  expect(relocateLegs(heatmapOf(BLOBS), body, ({ x }) => x < 0.9)).toEqual(body);
});

test('a joint with heat of its own stays, though there is more elsewhere', () => {
  const body = bodyWith();
  expect(relocateLegs(heatmapOf([[left.ankle, 0.2, 0.5, 0.99]]), body, everywhere)).toEqual(body);
});

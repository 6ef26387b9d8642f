import { findRecoil } from './findRecoil';

const recoilOf = (kneeDeg: number[]) =>
  findRecoil({ timesMs: [0, 100, 200, 300], kneeDeg }, 50, { frame: 0, tMs: 0, deg: 170 }, 3);

test('the snap ends between frames, when the knee passes the chamber angle + 20°', () => {
  expect(recoilOf([170, 90, 50, 90])).toEqual({ frame: 2, full: true, snapMs: 150 });
});

test('half the bend needed doubles the time to the most bent frame', () => {
  expect(recoilOf([170, 140, 120, 140])).toEqual({ frame: 2, full: false, snapMs: 400 });
});

test('a leg that falls straight has a recoil frame but no snap', () => {
  expect(recoilOf([170, 169, 168, 169])).toEqual({ frame: 2, full: false, snapMs: null });
});

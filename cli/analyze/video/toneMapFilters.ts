const SIGNAL = '(val/maxval)';
const PQ_ROOT = `pow(${SIGNAL},1/78.84375)`;

/** For each HDR curve of ITU-R BT.2100, the light in nits that a signal stands for. */
const NITS: Record<string, string> = {
  smpte2084: `10000*pow(max(${PQ_ROOT}-0.8359375,0)/(18.8515625-18.6875*${PQ_ROOT}),1/0.1593017578)`,
  'arib-std-b67': `1000*pow(if(lte(${SIGNAL},0.5),${SIGNAL}^2/3,(exp((${SIGNAL}-0.55991073)/0.17883277)+0.28466892)/12),1.2)`,
};
const WHITE_NITS = 203;
const BT2020_TO_BT709 = [
  'rr=1.6605:rg=-0.5876:rb=-0.0728',
  'gr=-0.1246:gg=1.1329:gb=-0.0083',
  'br=-0.0182:bg=-0.1006:bb=1.1187',
].join(':');

const eachChannel = (expression: string) => `lutrgb=r='${expression}':g='${expression}':b='${expression}'`;

/**
 * The ffmpeg filters that turn an HDR picture into an ordinary one; none for other pictures. Unconverted, it is
 * flat and grey, and the model misplaces more legs. These filters are in every build of ffmpeg, which `zscale` is not.
 */
export function toneMapFilters(transfer = ''): string[] {
  if (!(transfer in NITS)) return [];
  return [
    'format=rgb48le',
    // Light above white is rolled off rather than cut.
    eachChannel(`st(0,${NITS[transfer]}/${WHITE_NITS});maxval*ld(0)/pow(1+ld(0)^4,1/4)`),
    `colorchannelmixer=${BT2020_TO_BT709}`,
    eachChannel(`maxval*pow(${SIGNAL},1/2.4)`),
  ];
}

import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describeWithFfmpeg, ffmpeg } from '../../testing/ffmpeg';
import { decodeVideo } from './decodeVideo';
import { probeVideo } from './probeVideo';

const folder = mkdtempSync(join(tmpdir(), 'kick-video-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** 64 × 48 and black, with a white top left corner. */
const marked = (rate = 10) => ({ source: `color=black:64x48:r=${rate}:d=1,drawbox=0:0:16:16:white:fill` });
const make = (name, options = '', input = marked()) => ffmpeg(input, options, join(folder, name));

async function decode(file) {
  const timesMs = [];
  let shape;
  for await (const { picture, tMs } of decodeVideo(file, await probeVideo(file))) {
    const { pixels, width, height, bytesPerRow } = picture;
    const isWhite = (x, y) => pixels[y * bytesPerRow + 4 * x] > 128;
    shape = { width, height, corners: [isWhite(4, 4), isWhite(width - 4, 4), isWhite(4, height - 4)] };
    timesMs.push(tMs);
  }
  return { shape, timesMs };
}

describeWithFfmpeg('decoding (needs ffmpeg)', () => {
  const UPRIGHT = { width: 64, height: 48, corners: [true, false, false] };

  test.each([
    ['plain.MOV', ''],
    ['plain.webm', ''],
    ['ten-bit.mp4', '-pix_fmt yuv420p10le -color_trc arib-std-b67 -colorspace bt2020nc'],
    ['wide-pixels.mp4', '-vf scale=32:48,setsar=2'],
  ])('%s comes out as a player shows it', async (name, options) => {
    expect((await decode(make(name, options))).shape).toEqual(UPRIGHT);
  });

  test('a rotation flag is applied', async () => {
    const file = make('turned.mp4', '-vf transpose=cclock');
    // The track header's matrix is set here, since ffmpeg's option for it differs from version to version.
    const bytes = readFileSync(file);
    [0, 1, 0, -1, 0].forEach((value, i) =>
      bytes.writeInt32BE(value << 16, bytes.indexOf('tkhd') + 44 + 4 * i),
    );
    writeFileSync(file, bytes);
    expect((await decode(file)).shape).toEqual(UPRIGHT);
  });

  test("a variable frame rate keeps the file's own times", async () => {
    const file = make('uneven.mp4', '-vf select=lt(n\\,3)+eq(n\\,7)+eq(n\\,9) -fps_mode vfr -bf 0');
    expect((await decode(file)).timesMs).toEqual([0, 100, 200, 700, 900]);
  });

  test.each([60, 240])('%i frames a second come out as 60', async (rate) => {
    expect((await decode(make('fast.mp4', '', marked(rate)))).timesMs).toHaveLength(60);
  });

  test.each(['smpte2084', 'arib-std-b67'])('HDR white in %s comes out bright', async (transfer) => {
    const white = { smpte2084: '0x949494', 'arib-std-b67': '0xBFBFBF' }[transfer];
    const file = make('hdr.mp4', `-vf format=yuv420p10le,setparams=color_trc=${transfer}`, {
      source: `color=${white}:64x48:d=0.1`,
    });
    const levels = new Set();
    for await (const { picture } of decodeVideo(file, await probeVideo(file))) levels.add(picture.pixels[0]);
    expect([...levels]).toEqual([expect.closeTo(237, -1)]);
  });

  test.each([
    ['cut.mp4', ''],
    ['cut-streamable.mp4', '-movflags faststart'],
    ['cut.mkv', ''],
    ['cut.avi', ''],
  ])('the first part of %s is reported as cut short', async (name, options) => {
    const file = make(name, options, { source: 'testsrc2=160x120:d=1' });
    const bytes = readFileSync(file);
    writeFileSync(file, bytes.subarray(0, Math.round(bytes.length * 0.7)));
    await expect(decode(file)).rejects.toThrow('cut short');
  });

  test.each([
    ['text', 'Dear coach\n'.repeat(100)],
    ['a playlist that names another file', 'ffconcat version 1.0\nfile other.mp4\n'],
  ])('%s is not a video, even when named as one', async (_, text) => {
    make('other.mp4');
    writeFileSync(join(folder, 'text.mp4'), text);
    await expect(decode(join(folder, 'text.mp4'))).rejects.toThrow('neither a video nor a recording');
  });

  test('sound alone and a single picture are refused', async () => {
    await expect(decode(make('sound.m4a', '', { source: 'sine=d=0.2' }))).rejects.toThrow('holds no video');
    await expect(decode(make('still.mp4', '-frames:v 1'))).rejects.toThrow('still picture');
  });
});

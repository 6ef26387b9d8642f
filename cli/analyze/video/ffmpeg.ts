import { resolve } from 'node:path';

/** Containers that hold their own pictures. Playlists and image sequences, which name other files, are left out. */
const CONTAINERS = 'mov,matroska,avi,mpegts,mpeg,flv,ogg,asf,mxf,dv,gif,yuv4mpegpipe';

/** The arguments that make ffmpeg or ffprobe read this local file, whatever its name, and nothing else. */
export function inputArguments(file: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS, '-i', `file:${resolve(file)}`];
}

export const MISSING_FFMPEG = 'Videos need ffmpeg and ffprobe on the PATH. Install ffmpeg 5.1 or later.';
export const CUT_SHORT = 'The video is cut short or damaged.';

/** What ffmpeg's readers log when a file ends before its container says it should. */
export const CUT_SHORT_LOG = /moov atom not found|partial file|ended prematurely|end of file|packet corrupt/i;

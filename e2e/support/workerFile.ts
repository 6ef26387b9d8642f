/** The pose worker's file in the web build, for Playwright's routing. */
export const WORKER_FILE = /\/pose[.-][^/]*\.js$/;

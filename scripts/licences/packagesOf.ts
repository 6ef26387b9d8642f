/** The folders, from the project's root, of the packages that `files` belong to. */
export function packagesOf(files: string[]): string[] {
  const folders = files.flatMap((file) => /(node_modules\/(@[^/]+\/)?[^/]+\/)+/.exec(file)?.[0] ?? []);
  return [...new Set(folders)].sort();
}

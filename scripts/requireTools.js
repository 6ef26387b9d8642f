// Plain JavaScript, since it runs when nothing is installed. npm leaves out the build tools when it
// installs globally from git, and the error would only say that tsx was not found.
try {
  require.resolve('tsx');
} catch {
  console.error(`The build tools are not installed. In a checkout, run "npm ci" first.
To install globally from git, pack it first: npm install --global "$(npm pack --silent GIT_URL)"`);
  process.exit(1);
}

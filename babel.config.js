module.exports = (api) => {
  api.cache(true);
  // Outlining hoists callbacks out of worklets as plain functions, which crash on a phone's worklet runtimes.
  const reactCompiler = { environment: { enableFunctionOutlining: false } };
  return { presets: [['babel-preset-expo', { 'react-compiler': reactCompiler }]] };
};

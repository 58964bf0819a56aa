const { mkdir, readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");

const tailwind = require("@tailwindcss/postcss");
const postcss = require("postcss");
const { compile } = require("react-native-css/compiler");

/** Compiles the stylesheet once for all test files, as Metro does for the app. */
module.exports = async function compileStylesheet({ rootDir }) {
  const inputPath = require.resolve("@bookbag/ui/global.css");
  const { css } = await postcss([tailwind({ optimize: true })]).process(await readFile(inputPath), { from: inputPath });
  const outputDirectory = path.join(rootDir, "dev/dist");
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, "stylesheet.json"), JSON.stringify(compile(css).stylesheet()));
};

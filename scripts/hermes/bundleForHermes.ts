import { transformFileAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

/**
 * Transforms each module to CommonJS before bundling, as Metro does, so that a call across modules
 * costs what it costs in the app. The `default` profile lowers the syntax that Hermes 0.12 lacks.
 */
const reactNativeBabelPlugin: Plugin = {
  name: 'react-native-babel',
  setup(pluginBuild) {
    pluginBuild.onLoad({ filter: /\.(ts|c?js)$/ }, async ({ path }) => {
      const result = await transformFileAsync(path, {
        babelrc: false,
        configFile: false,
        presets: [
          [
            '@react-native/babel-preset',
            { dev: false, enableBabelRuntime: false, unstable_transformProfile: 'default' },
          ],
        ],
      });
      return { contents: result?.code ?? '', loader: 'js' };
    });
  },
};

export async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    plugins: [reactNativeBabelPlugin],
  });
  return outputFiles.map((file) => file.text).join('\n');
}

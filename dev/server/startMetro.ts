import type {Server} from 'node:http';
import path from 'node:path';
import axios from 'axios';
import express, {type Express} from 'express';
import {loadConfig, mergeConfig, runServer, type MetroConfig} from 'metro';
import {PROJECT_DIRECTORY} from './paths';

const WEB_MODULE_NAMES: Record<string, string> = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/asset-registry',
};

const PREVIEW_ENTRIES = ['shellEntry', 'phoneEntry'];

/** Adds the `web` platform to `phoneConfig`. Android and iOS resolve as before. */
function createWebOverrides(
  phoneConfig: Awaited<ReturnType<typeof loadConfig>>,
): MetroConfig {
  return {
    resolver: {
      platforms: [...phoneConfig.resolver.platforms, 'web'],
      resolveRequest(context, moduleName, platform) {
        if (platform !== 'web') {
          return context.resolveRequest(context, moduleName, platform);
        }
        const webContext = {
          ...context,
          mainFields: ['browser', 'module', 'main'],
          preferNativePlatform: false,
          unstable_conditionNames: ['browser'],
        };
        const webModuleName = WEB_MODULE_NAMES[moduleName] ?? moduleName;
        return context.resolveRequest(webContext, webModuleName, platform);
      },
    },
    serializer: {
      getPolyfills: options =>
        options.platform === 'web'
          ? []
          : phoneConfig.serializer.getPolyfills(options),
    },
  };
}

function createPreviewMiddleware(api: Express): Express {
  const serveDirectory = (directory: string): express.Handler =>
    express.static(path.resolve(PROJECT_DIRECTORY, directory));

  // The API allows no cross-origin request, so the preview gets it on its own origin.
  return (
    express()
      .disable('x-powered-by')
      .use('/api', api)
      .use('/fonts', serveDirectory('src/assets/fonts'))
      .use('/sql.js', serveDirectory(path.dirname(require.resolve('sql.js'))))
      .use(serveDirectory('dev/preview/public'))
      // A debug build requests this before it loads a bundle.
      .get('/status', (_request, response) => {
        response.send('packager-status:running');
      })
  );
}

/** Starts one Metro for debug builds on phones and for the browser preview. */
export async function startMetro(
  api: Express,
  host: string,
  port: number,
): Promise<Server> {
  const phoneConfig = await loadConfig({cwd: PROJECT_DIRECTORY, port});
  const config = mergeConfig(phoneConfig, createWebOverrides(phoneConfig));
  const {httpServer} = await runServer(config, {
    host,
    unstable_extraMiddleware: [createPreviewMiddleware(api)],
  });
  return httpServer;
}

/** Builds the preview ahead of the first page load. Metro prints any build error. */
export async function buildPreviewBundles(metroUrl: string): Promise<void> {
  for (const entry of PREVIEW_ENTRIES) {
    await axios.get(
      `${metroUrl}/dev/preview/${entry}.bundle?platform=web&dev=true`,
      {proxy: false, validateStatus: null},
    );
  }
}

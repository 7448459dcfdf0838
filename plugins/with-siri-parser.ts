import { join } from 'node:path';
import { build } from 'esbuild';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** Bundles the parser as a resource of the iOS app, for `app-intents/AddItemsIntent.swift` to run in JavaScriptCore. */
export const withSiriParser: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const filepath = `${groupName}/SiriParser.js`;
    await build({
      entryPoints: [join(projectRoot, 'services/entry-point/siri-reply.ts')],
      outfile: join(platformProjectRoot, filepath),
      globalName: 'SiriParser',
      target: 'ios16.4',
      bundle: true,
      minify: true,
    });
    IOSConfig.XcodeUtils.addResourceFileToGroup({ filepath, groupName, project: mod.modResults, isBuildFile: true });
    return mod;
  });

import { join } from 'node:path';
import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

/** Writes the Android resource `@xml/<name>`. */
export const withXmlResource: ConfigPlugin<{ name: string; xml: object }> = (config, { name, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml', `${name}.xml`);
      await XML.writeXMLAsync({ path, xml });
      return mod;
    },
  ]);

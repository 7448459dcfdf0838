import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const FORGET_OLD_LINK = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.setData(null)`;

/** Android hands a restored activity the link that first opened it, which would start the microphone unasked. */
export const withFreshLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_LINK,
      anchor: /override fun onCreate\(/,
      offset: 1,
      tag: 'fresh-links',
      comment: '//',
    }).contents;
    return mod;
  });

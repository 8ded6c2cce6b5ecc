import { AndroidConfig, type ConfigPlugin, withAndroidManifest, XML } from "expo/config-plugins";
import path from "node:path";

const RULES = "data_extraction_rules";
const EXCLUDE_ALL = {
  exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
    $: { domain, path: "." },
  })),
};

/** From Android 12 on, `allowBackup: false` no longer stops a transfer to a new phone. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
    const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
    await XML.writeXMLAsync({
      path: path.join(resources, "xml", `${RULES}.xml`),
      xml: {
        "data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL },
      },
    });
    return mod;
  });

export default withoutAndroidBackup;

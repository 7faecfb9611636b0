import { Controller, Inject } from '@nestjs/common';
import { type Answer, Serve } from '../../platform/http/serve';
import { SETTINGS, type Settings } from '../../platform/settings';

/** The files by which a phone checks that the app and this domain belong together. */
@Controller()
export class AppLinksController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Serve('appleAppLinks')
  apple(): Answer<'appleAppLinks'> {
    const { APPLE_TEAM_ID, APP_ID } = this.settings;
    const apps = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [];
    return {
      webcredentials: { apps },
      applinks: { details: [{ appIDs: apps, components: [{ '/': '/c/*' }] }] },
    };
  }

  @Serve('androidAppLinks')
  android(): Answer<'androidAppLinks'> {
    return this.settings.ANDROID_CERT_SHA256.map((fingerprint) => ({
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: this.settings.APP_ID,
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    }));
  }
}

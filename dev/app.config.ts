import type { ExpoConfig } from 'expo/config';
import appJson from '../app.json';

// The same native app, so one development build runs either entry. Asset paths are relative to
// the project root, which for this entry is dev/.
export default JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('"./assets/', '"../assets/'),
) as ExpoConfig;

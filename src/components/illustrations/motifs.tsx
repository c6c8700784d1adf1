import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../themes/colors';

// The motifs keep their colours in both themes. They are drawn for a disc at (80, 80) with radius 70.
const PAPER = lightColors.surface;
const LINE = lightColors.onInverseSurfaceMuted;
const GREEN = lightColors.accent;
const DARK_GREEN = lightColors.primary;
const METAL = lightColors.outline;

export const motifs = {
  bucket: (
    <>
      <Path
        d="M50 76a13 13 0 0 1 14-18 16 16 0 0 1 29-1 13 13 0 0 1 17 19z"
        fill={PAPER}
      />
      <Path d="M48 74v-2a32 32 0 0 1 64 0v2" stroke={METAL} strokeWidth={4} />
      <Path d="M46 80h68l-7 42a8 8 0 0 1-8 7H61a8 8 0 0 1-8-7z" fill={GREEN} />
      <Rect x={41} y={72} width={78} height={11} rx={5.5} fill={DARK_GREEN} />
    </>
  ),
  calendar: (
    <>
      <Rect x={40} y={46} width={80} height={76} rx={12} fill={PAPER} />
      <Path
        d="M40 68V58a12 12 0 0 1 12-12h56a12 12 0 0 1 12 12v10z"
        fill={GREEN}
      />
      <Path d="M60 40v13M100 40v13" stroke={DARK_GREEN} strokeWidth={7} />
      <Path
        d="M55 85h6M77 85h6M99 85h6M55 104h6M77 104h6"
        stroke={LINE}
        strokeWidth={8}
      />
      <Circle cx={102} cy={104} r={8} fill={DARK_GREEN} />
    </>
  ),
  chat: (
    <>
      <Path
        d="M48 44h42a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14H56L40 99a4 4 0 0 1-6-3V58a14 14 0 0 1 14-14z"
        fill={PAPER}
      />
      <Path d="M49 59h40M49 71h20" stroke={LINE} strokeWidth={5} />
      <Path
        d="M81 78h32a13 13 0 0 1 13 13v30a3 3 0 0 1-5 3l-12-9H81a13 13 0 0 1-13-13V91a13 13 0 0 1 13-13z"
        fill={GREEN}
      />
      <Circle cx={84} cy={97} r={4} fill={DARK_GREEN} />
      <Circle cx={97} cy={97} r={4} fill={DARK_GREEN} />
      <Circle cx={110} cy={97} r={4} fill={DARK_GREEN} />
    </>
  ),
  documents: (
    <>
      <Path
        d="M36 62a9 9 0 0 1 9-9h70a9 9 0 0 1 9 9v44H36z"
        fill={DARK_GREEN}
      />
      <Rect x={50} y={36} width={60} height={70} rx={8} fill={PAPER} />
      <Path d="M62 51h22M62 63h36M62 75h36" stroke={LINE} strokeWidth={5} />
      <Path
        d="M36 84a8 8 0 0 1 8-8h20l11 10h41a8 8 0 0 1 8 8v18a10 10 0 0 1-10 10H46a10 10 0 0 1-10-10z"
        fill={GREEN}
      />
    </>
  ),
  box: (
    <>
      <Path d="M54 80V62l7-9v-7h10v7l7 9v18z" fill={PAPER} />
      <Rect x={59} y={37} width={14} height={10} rx={3} fill={DARK_GREEN} />
      <Rect x={84} y={56} width={24} height={26} rx={6} fill={LINE} />
      <Path d="M43 80h74v35a9 9 0 0 1-9 9H52a9 9 0 0 1-9-9z" fill={GREEN} />
      <Rect x={37} y={73} width={86} height={12} rx={6} fill={DARK_GREEN} />
      <Path d="M70 99h20" stroke={PAPER} strokeWidth={7} />
    </>
  ),
  inbox: (
    <>
      <Path
        d="M37 94l11-24a7 7 0 0 1 6-4h52a7 7 0 0 1 6 4l11 24v12H37z"
        fill={DARK_GREEN}
      />
      <Circle cx={80} cy={63} r={25} fill={PAPER} />
      <Path d="M69 64l8 8 15-16" stroke={DARK_GREEN} strokeWidth={6} />
      <Path
        d="M37 94h23l6 10h28l6-10h23v19a10 10 0 0 1-10 10H47a10 10 0 0 1-10-10z"
        fill={GREEN}
      />
    </>
  ),
  offline: (
    <>
      <Path
        d="M52 106a20 20 0 0 1-3-39.8 29 29 0 0 1 56-3A21.5 21.5 0 0 1 106 106z"
        fill={PAPER}
      />
      <Circle cx={102} cy={104} r={21} fill={GREEN} />
      <Path d="M95 97l14 14M109 97l-14 14" stroke={PAPER} strokeWidth={5} />
      <Path d="M52 92h4M66 92h4" stroke={LINE} strokeWidth={5} />
    </>
  ),
  error: (
    <>
      <Path d="M97 48l16 72" stroke={DARK_GREEN} strokeWidth={8} />
      <Path
        d="M68 36h22a8 8 0 0 1 8 7l10 81H96l-3-12H65l-3 12H50l10-81a8 8 0 0 1 8-7z"
        fill={GREEN}
      />
      <Path d="M73 46h12" stroke={DARK_GREEN} strokeWidth={5} />
      <Path d="M79 64v19" stroke={PAPER} strokeWidth={8} />
      <Circle cx={79} cy={98} r={5} fill={PAPER} />
    </>
  ),
  search: (
    <>
      <Path d="M95 95l21 21" stroke={DARK_GREEN} strokeWidth={13} />
      <Circle
        cx={73}
        cy={73}
        r={29}
        fill={PAPER}
        stroke={GREEN}
        strokeWidth={10}
      />
      <Path d="M58 72a15 15 0 0 1 14-14" stroke={LINE} strokeWidth={5} />
    </>
  ),
} satisfies Record<string, ReactElement>;

export type IllustrationName = keyof typeof motifs;

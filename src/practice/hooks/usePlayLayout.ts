import { useMemo } from 'react';
import type { Size } from '@/components/Board';
import { useStage } from '@/components/useStage';
import { space, target } from '@/constants/theme';

export interface PlayLayout {
  width: number;
  gap: number;
  taskHeight: number;
  meadowHeight: number;
  /** Keys and animals stand in one row of ten or in two rows of five. */
  perRow: 5 | 10;
  key: Size;
  keyGap: number;
}

const WIDEST = 1100;

/** Shares the stage between the task, the animals and the pad. */
export function usePlayLayout(helpMode: boolean): PlayLayout {
  const { width: stageWidth, height, gap } = useStage();

  return useMemo(() => {
    const width = Math.min(stageWidth, WIDEST);
    const perRow = width > height && width >= 10 * target.least + 9 * space.xs ? 10 : 5;
    const rows = 10 / perRow;
    const keyGap = Math.min(gap * 0.75, (width - perRow * target.least) / (perRow - 1));
    const keyWidth = Math.floor((width - keyGap * (perRow - 1)) / perRow);
    const keyHeight = Math.max(
      target.least,
      Math.min(keyWidth * 1.3, (height * 0.28) / rows ** 0.7),
    );

    const left = height - rows * keyHeight - (rows - 1) * keyGap - gap;
    const meadowHeight = helpMode ? Math.min(left * 0.47, (rows * width * 1.7) / perRow) : 0;
    const taskHeight = Math.min(helpMode ? left - meadowHeight - gap : left, width * 0.62, 320);
    const key = { width: keyWidth, height: keyHeight };
    return { width, gap, taskHeight, meadowHeight, perRow, key, keyGap };
  }, [stageWidth, height, gap, helpMode]);
}

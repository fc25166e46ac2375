import type { TemplatePlan } from '../entities/template.ts';

/** A built-in template. It has no services, because prices differ for every agency. */
export interface Starter {
  id: string;
  name: string;
  currency: null;
  plan: TemplatePlan;
}

interface StarterOutline {
  id: string;
  name: string;
  /** The functions of each consecutive day. */
  days: {
    title: string;
    hours: [startTime: string, endTime: string];
    cueByTime: Record<string, string>;
  }[][];
  checklist: string[];
  tasks: [dayOffset: number, title: string][];
}

const TASK_DUE_TIME = '17:00';

export function defineStarter({ id, name, days, checklist, tasks }: StarterOutline): Starter {
  const functions = days.flatMap((dayFunctions, dayOffset) =>
    dayFunctions.map(({ title, hours: [startTime, endTime], cueByTime }) => ({
      dayOffset,
      title,
      startTime,
      endTime,
      endsNextDay: endTime < startTime,
      cues: Object.entries(cueByTime).map(([time, text]) => ({ startTime: time, title: text })),
    })),
  );
  return {
    id,
    name,
    currency: null,
    plan: {
      dayOffsets: [...days.keys()],
      functions,
      checklist,
      services: [],
      tasks: tasks.map(([dayOffset, title]) => ({
        title,
        due: { dayOffset, time: TASK_DUE_TIME },
      })),
    },
  };
}

import { COURSES, type Course } from './courses';

export interface Trip {
  /** Line, direction and start: `S2-0-0806`. */
  id: string;
  course: Course;
  /** Minutes into the service day. */
  start: number;
  stepFree: boolean;
}

function minutesOf(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Minutes into the service day as `HH:MM`, which passes 24:00 at night. */
export function clockTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function tripsOf(course: Course): Trip[] {
  const { hours, everyMinutes, highFloor } = course.line;
  const first = minutesOf(hours[course.direction]);
  const count = Math.floor((minutesOf(hours[2]) - first) / everyMinutes) + 1;

  return Array.from({ length: count }, (_, index) => {
    const start = first + index * everyMinutes;
    return {
      id: `${course.id}-${clockTime(start).replace(':', '')}`,
      course,
      start,
      stepFree: !highFloor || (highFloor === 'every other' && index % 2 === 0),
    };
  });
}

export const TRIPS = COURSES.flatMap(tripsOf);

import { isTextKey, t, type ListedPlace } from '@halto/contract';

/** Release 1.0.0 stored recent places with only the English word, which spells the code. */
export function categoryCodeOf({ category, categoryCode }: ListedPlace): string {
  const words = category.toLowerCase().replace('é', 'e');
  return categoryCode ?? words.replace(/ (.)/g, (_, letter: string) => letter.toUpperCase());
}

/** A recent place may have been stored in another language. */
export function categoryName(place: ListedPlace): string {
  const key = `planning.category.${categoryCodeOf(place)}`;
  return isTextKey(key) ? t(key) : place.category;
}

/** Joins class names. The result must not set one property twice: order does not decide. */
export function joinClasses(...classNames: (string | false | undefined)[]): string {
  return classNames.filter(Boolean).join(' ');
}

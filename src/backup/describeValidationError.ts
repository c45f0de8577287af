import type Joi from 'joi';

/** Returns a clause for the user, such as "“home score” is above 999". */
export function describeValidationError({ details: [detail] }: Joi.ValidationError): string {
  const [field] = detail.path;
  if (field === undefined) {
    return 'it’s damaged';
  }
  const label = `“${String(field).replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)}”`;
  const limit = detail.context?.limit;
  switch (detail.type) {
    case 'any.required':
      return `${label} is missing`;
    case 'string.empty':
      return `${label} is empty`;
    case 'string.max':
      return `${label} is longer than ${limit} characters`;
    case 'number.min':
      return `${label} is below ${limit}`;
    case 'number.max':
      return `${label} is above ${limit}`;
    case 'path.unsafe':
      return `${label} points outside the backup`;
    default:
      return `${label} isn’t valid`;
  }
}

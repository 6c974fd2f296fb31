import Joi from 'joi';
import { MAX_TEXT_LENGTHS } from './limits';

function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .max(maxLength)
    .messages({ 'string.max': `Use ${maxLength} characters or fewer.` });
}

// Only text fields have rules: a switch or a selector cannot hold an invalid value.

export const settingsFormSchema = Joi.object({
  inspectorName: createTextSchema(MAX_TEXT_LENGTHS.inspectorName).allow(''),
  companyName: createTextSchema(MAX_TEXT_LENGTHS.companyName).allow(''),
}).unknown();

export const reportFormSchema = Joi.object({
  title: createTextSchema(MAX_TEXT_LENGTHS.title)
    .required()
    .messages({ 'string.empty': 'Give the report a title.' }),
  site: createTextSchema(MAX_TEXT_LENGTHS.site).allow(''),
}).unknown();

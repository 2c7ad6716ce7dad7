import Joi from 'joi';
import {createAmountSchema, createIntegerSchema, createRequiredSchema} from '../../components';
import {
  MAX_CODE_LENGTH,
  MAX_STOCK_QTY,
  normalizeBarcode,
  normalizeSku,
  type Product,
} from '../../domain';
import {getErrorText} from '../../services/errorText';
import type {RootState} from '../../store';
import {
  selectProductsByBarcodeKey,
  selectProductsBySkuKey,
} from '../../sync/selectors/productLookup';

interface SchemaOptions {
  productId: string;
  currency: string;
  /** The stock field's text when the form opened. It is valid even when empty or negative. */
  initialStock: string;
  getState: () => RootState;
}

export function createProductFormSchema({
  productId,
  currency,
  initialStock,
  getState,
}: SchemaOptions): Joi.ObjectSchema {
  const createUniquenessRule =
    (errorCode: string, listOwners: (code: string) => Product[]): Joi.CustomValidator<string> =>
    (code, helpers) => {
      const owner = listOwners(code).find(product => product.id !== productId);
      if (!owner) {
        return code;
      }
      const text = getErrorText({
        code: errorCode,
        message: '',
        details: {product_name: owner.name},
      });
      // As a variable, so that Joi does not read braces in the product's name as a template.
      return helpers.message({custom: '{#text}'}, {text});
    };

  const barcodeSchema = Joi.string()
    .trim()
    .allow('')
    .max(MAX_CODE_LENGTH)
    .messages({'string.max': `A barcode has at most ${MAX_CODE_LENGTH} characters`})
    .custom(
      createUniquenessRule('duplicate_barcode', code =>
        selectProductsByBarcodeKey(getState(), normalizeBarcode(code)),
      ),
    );
  const shownStock = Number(initialStock);

  return Joi.object({
    name: createRequiredSchema("Enter the product's name"),
    price: createAmountSchema(currency),
    sku: Joi.string()
      .trim()
      .custom(
        createUniquenessRule('duplicate_sku', code =>
          selectProductsBySkuKey(getState(), normalizeSku(code)),
        ),
      )
      .messages({'string.empty': 'Enter a short code of your own, like TEA-250'}),
    barcodes: Joi.array()
      .items(barcodeSchema)
      .unique((left, right) => left !== '' && normalizeBarcode(left) === normalizeBarcode(right))
      .messages({'array.unique': 'This barcode is already listed above'}),
    stock: createIntegerSchema(
      Math.max(shownStock - MAX_STOCK_QTY, 0),
      shownStock + MAX_STOCK_QTY,
    ).allow(initialStock, shownStock),
    low_stock_threshold: createIntegerSchema(0, MAX_STOCK_QTY).allow(''),
  });
}

import {
  useGetDriverReportQuery,
  useGetFulfilmentReportQuery,
  useGetProductReportQuery,
  useGetSalesReportQuery,
  type DriverReport,
  type FulfilmentReport,
  type ProductReport,
  type SalesReport,
} from '../../services/generatedApi';
import type {DayRange} from '../business/dayRanges';

export interface ReportQuery<Report> {
  currentData?: Report;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Reports {
  sales: SalesReport;
  products: ProductReport;
  fulfilment: FulfilmentReport;
  drivers: DriverReport;
}

/** Loads the four reports of a range in parallel, as one query. */
export function useReports(range: DayRange): ReportQuery<Reports> {
  const salesQuery = useGetSalesReportQuery(range);
  const productQuery = useGetProductReportQuery(range);
  const fulfilmentQuery = useGetFulfilmentReportQuery(range);
  const driverQuery = useGetDriverReportQuery(range);
  const queries = [salesQuery, productQuery, fulfilmentQuery, driverQuery];

  const sales = salesQuery.currentData;
  const products = productQuery.currentData;
  const fulfilment = fulfilmentQuery.currentData;
  const drivers = driverQuery.currentData;
  return {
    currentData: sales &&
      products &&
      fulfilment &&
      drivers && {sales, products, fulfilment, drivers},
    error: queries.find(query => query.isError)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

/** Where the processor's page sends the system browser when the customer has finished. */
export const PROCESSOR_RETURN_URL: string | undefined = 'larder://processor-return';

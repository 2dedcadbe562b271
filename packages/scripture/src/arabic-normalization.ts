export * from '@companion/text/arabic-normalization';

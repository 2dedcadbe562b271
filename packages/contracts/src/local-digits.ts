export * from '@companion/text/local-digits';

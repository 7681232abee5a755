import type { Context, ReactNode } from 'react';

export type Provider = (children: ReactNode) => ReactNode;

export function provide<Service>(ServiceContext: Context<Service | null>, service: Service): Provider {
  return function wrap(children) {
    return <ServiceContext value={service}>{children}</ServiceContext>;
  };
}

export const withProviders = (children: ReactNode, providers: Provider[]): ReactNode =>
  providers.reduceRight<ReactNode>((inner, wrap) => wrap(inner), children);

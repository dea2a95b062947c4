import {useId, type PropsWithChildren} from 'react';

export function Card({title, children}: PropsWithChildren<{title: string}>) {
  const id = useId();
  return (
    <section aria-labelledby={id}>
      <h2 id={id}>{title}</h2>
      {children}
    </section>
  );
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Console } from './Console';

// The server is on this machine, so it answers with or without a network.
const client = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

createRoot(document.body).render(
  <QueryClientProvider client={client}>
    <Console />
  </QueryClientProvider>,
);

import { type Language, locales, palette } from '@reforco/contract';
import { Eta } from 'eta';

interface Link {
  label: string;
  url: string;
}

/** What a mail or one of the server's small pages says. Every field is plain text. */
export interface Letter {
  language: Language;
  title: string;
  paragraphs: string[];
  /** The description in a link preview. Defaults to `paragraphs`. */
  previewText?: string;
  /** A code or an amount, shown large. */
  figure?: string;
  facts?: [label: string, value: string][];
  action?: Link & { method?: 'post' };
  footnote?: string;
  footerLinks?: Link[];
}

const eta = new Eta({ autoEscape: true });

const buttonStyle = `display:block;box-sizing:border-box;width:100%;margin-top:24px;padding:15px;border:0;border-radius:12px;background:${palette.lime};color:${palette.page};font:inherit;font-weight:700;text-align:center;text-decoration:none`;

// Styles are inline because mail apps drop style sheets.
const template = eta.compile(`<!doctype html>
<html lang="<%= it.locale %>">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="robots" content="noindex">
<meta property="og:site_name" content="Reforço">
<meta property="og:title" content="<%= it.title %>">
<meta property="og:description" content="<%= it.previewText ?? it.paragraphs.join(' ') %>">
<title><%= it.title %></title>
</head>
<body style="margin:0;padding:32px 16px;background:${palette.page};color:${palette.white};font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;overflow-wrap:anywhere">
<div role="main" style="max-width:440px;margin:0 auto">
  <p style="margin:0 0 20px;font-size:22px;font-weight:800"><span aria-hidden="true" style="display:inline-block;width:36px;margin-right:10px;border-radius:10px;background:${palette.lime};color:${palette.page};line-height:36px;text-align:center">+</span>Reforço</p>
  <div style="padding:24px 20px;border:1px solid ${palette.raised};border-radius:24px;background:${palette.card}">
    <h1 style="margin:0;font-size:22px;line-height:28px"><%= it.title %></h1>
    <% for (const paragraph of it.paragraphs) { %><p style="margin:12px 0 0;color:${palette.grey}"><%= paragraph %></p><% } %>
    <% if (it.figure) { %><p style="margin:20px 0 0;color:${palette.lime};font-size:34px;line-height:40px;font-weight:800"><%= it.figure %></p><% } %>
    <% if (it.facts) { %><table style="width:100%;margin-top:16px;border-collapse:collapse;font-size:14px;line-height:20px">
      <% for (const [label, value] of it.facts) { %><tr style="border-top:1px solid ${palette.raised};vertical-align:top"><td style="min-width:60px;padding:10px 12px 10px 0;color:${palette.grey}"><%= label %></td><td style="padding:10px 0;color:${palette.white};font-weight:600;text-align:right"><%= value %></td></tr><% } %>
    </table><% } %>
    <% if (it.action?.method) { %><form method="post" action="<%= it.action.url %>"><button style="${buttonStyle}"><%= it.action.label %></button></form>
    <% } else if (it.action) { %><a href="<%= it.action.url %>" style="${buttonStyle}"><%= it.action.label %></a><% } %>
  </div>
  <p style="margin:20px 8px 0;color:${palette.grey};font-size:13px;line-height:20px"><%= it.footnote ?? '' %>
    <% for (const link of it.footerLinks ?? []) { %> <a href="<%= link.url %>" style="margin-right:8px;color:${palette.blue};white-space:nowrap"><%= link.label %></a><% } %>
  </p>
</div>
</body>
</html>`);

export function letterAsHtml(letter: Letter): string {
  return eta.render(template, { ...letter, locale: locales[letter.language] });
}

export function letterAsText({
  title,
  paragraphs,
  figure,
  facts,
  action,
  footnote,
  footerLinks = [],
}: Letter): string {
  const spelledOut = ({ label, url }: Link): string => `${label}: ${url}`;
  return [
    title,
    ...paragraphs,
    figure,
    facts?.map((fact) => fact.join(': ')).join('\n'),
    action && spelledOut(action),
    footnote,
    ...footerLinks.map(spelledOut),
  ]
    .filter(Boolean)
    .join('\n\n');
}

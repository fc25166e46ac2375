import '../client/main.web.ts';

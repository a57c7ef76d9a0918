const fs = require('node:fs');
const path = require('node:path');
const fastifyStatic = require('@fastify/static');
const fastify = require('fastify');
const {writeServiceWorker} = require('../../scripts/serviceWorker');

const DIST = path.join(__dirname, '../../dist');
const FOLDER = '/apps/italian/';

/** Serves a copy of dist/, kept in `root`, from a sub-folder of a host that has only the files. */
const staticHost = async root => {
  fs.cpSync(DIST, root, {recursive: true});
  const server = fastify({forceCloseConnections: true});
  await server.register(fastifyStatic, {root, prefix: FOLDER});

  /** Replaces the site with a release titled `title`, in which every script has another name. */
  const redeploy = async title => {
    const renamed = text => text.replace(/(-[\da-f]{32})\.js/g, '$1.next.js');
    for (const name of fs.readdirSync(root, {recursive: true})) {
      if (/\.(js|html)$/.test(name)) {
        const text = fs.readFileSync(path.join(root, name), 'utf8');
        fs.rmSync(path.join(root, name));
        fs.writeFileSync(
          path.join(root, renamed(name)),
          renamed(text).replace(/<title>[^<]*/, `<title>${title}`),
        );
      }
    }
    await writeServiceWorker(root);
  };

  return {
    origin: (await server.listen({host: '127.0.0.1', port: 0})) + FOLDER,
    stop: () => server.close(),
    redeploy,
  };
};

module.exports = {staticHost};

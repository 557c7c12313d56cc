import { z } from 'zod';

import type { GameState } from './gameState';

/** A route without `json` answers in plain text. */
type RouteResult = { statusCode: number; json?: object };
type Route = (state: GameState, body: unknown) => RouteResult;

const SUCCESS: RouteResult = { statusCode: 200 };
const BAD_REQUEST: RouteResult = { statusCode: 400 };
const NOT_FOUND: RouteResult = {
  statusCode: 404,
  json: { errorCode: 'errors.com.epicgames.httpserver.route_handler_not_found', errorMessage: '' },
};

const announceBodySchema = z.object({ message: z.string().trim().min(1) });
const playerBodySchema = z.object({ userid: z.string().min(1), message: z.string().optional() });
const shutdownBodySchema = z.object({ waittime: z.int().min(1), message: z.string().optional() });

type PlayerBody = z.infer<typeof playerBodySchema>;

function getInfo(): RouteResult {
  const json = {
    version: 'v1.0.1.100619',
    servername: 'Hatchlore dev server',
    description: 'A fake world for development',
    worldguid: '0123456789ABCDEF0123456789ABCDEF',
  };
  return { ...SUCCESS, json };
}

function getMetrics({ players, startedAt }: GameState): RouteResult {
  const json = {
    serverfps: 58,
    serverframetime: 17.241379,
    currentplayernum: players.length,
    maxplayernum: 32,
    uptime: Math.floor((Date.now() - startedAt) / 1000),
    days: 214,
  };
  return { ...SUCCESS, json };
}

function getPlayers({ players }: GameState): RouteResult {
  return { ...SUCCESS, json: { players } };
}

function kickPlayer(state: GameState, { userid }: PlayerBody): RouteResult {
  const wasOnline = state.players.some((player) => player.userId === userid);
  state.players = state.players.filter((player) => player.userId !== userid);
  return wasOnline ? SUCCESS : BAD_REQUEST;
}

/** Succeeds even for an id that has never connected. */
function banPlayer(state: GameState, body: PlayerBody): RouteResult {
  state.bannedUserIds.add(body.userid);
  kickPlayer(state, body);
  return SUCCESS;
}

function unbanPlayer(state: GameState, { userid }: PlayerBody): RouteResult {
  const wasBanned = state.bannedUserIds.delete(userid);
  return wasBanned ? SUCCESS : BAD_REQUEST;
}

/** Replaces a running countdown. */
function scheduleShutdown(state: GameState, { waittime }: { waittime: number }): RouteResult {
  state.shutdownAt = Date.now() + waittime * 1000;
  return SUCCESS;
}

function createPostRoute<Body>(
  bodySchema: z.ZodType<Body>,
  handleBody: (state: GameState, body: Body) => RouteResult,
): Route {
  return (state, body) => {
    const result = bodySchema.safeParse(body);
    return result.success ? handleBody(state, result.data) : BAD_REQUEST;
  };
}

const ROUTES: Record<string, Route> = {
  'GET /v1/api/info': getInfo,
  'GET /v1/api/metrics': getMetrics,
  'GET /v1/api/players': getPlayers,
  'POST /v1/api/announce': createPostRoute(announceBodySchema, () => SUCCESS),
  'POST /v1/api/kick': createPostRoute(playerBodySchema, kickPlayer),
  'POST /v1/api/ban': createPostRoute(playerBodySchema, banPlayer),
  'POST /v1/api/unban': createPostRoute(playerBodySchema, unbanPlayer),
  'POST /v1/api/save': () => SUCCESS,
  'POST /v1/api/shutdown': createPostRoute(shutdownBodySchema, scheduleShutdown),
};

export function findRoute(method: string, path: string): Route {
  return ROUTES[`${method} ${path}`] ?? (() => NOT_FOUND);
}

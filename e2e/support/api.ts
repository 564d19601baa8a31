import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';

export const generateEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Arranges data over HTTP, so that a test drives only the screens that it is about. */
export const createApi = (serverUrl: string) => {
  const request = async (method: string, path: string, body?: unknown, token?: string) => {
    const isForm = body instanceof FormData;
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };

  const toMember = (
    grant: { accessToken: string; userId: string },
    email: string,
    orgId: string
  ) => ({
    email,
    orgId,
    userId: grant.userId,
    token: grant.accessToken,
    /** `path` is relative to /orgs/{orgId}. */
    callApi: (method: string, path: string, body?: unknown) =>
      request(method, `/orgs/${orgId}${path}`, body, grant.accessToken),
    uploadFile: (name: string, content: BlobPart) => {
      const form = new FormData();
      form.set('orgId', orgId);
      form.set('file', new Blob([content]), name);
      return request('POST', '/files', form, grant.accessToken);
    },
  });

  const signUp = async (displayName: string) => {
    const email = generateEmail();
    const body = { email, password: PASSWORD, displayName, language: 'en' };
    return { email, grant: await request('POST', '/auth/signup', body) };
  };

  const updateMembership = (
    member: { orgId: string; userId: string },
    role: string,
    status: string
  ) =>
    request(
      'PUT',
      `/test/memberships?org_id=${member.orgId}&user_id=${member.userId}&role=${role}&status=${status}`
    );

  const createOrganisation = async (type: 'school' | 'work', name = 'Riverside') => {
    const { email, grant } = await signUp('Ada Admin');
    const { id, inviteCode } = await request('POST', '/orgs', { name, type }, grant.accessToken);

    const addMember = async (role: string, displayName: string, status = 'active') => {
      const joiner = await signUp(displayName);
      await request('POST', '/orgs/join', { inviteCode }, joiner.grant.accessToken);
      const member = toMember(joiner.grant, joiner.email, id);
      await updateMembership(member, role, status);
      return member;
    };

    return { id, inviteCode, admin: toMember(grant, email, id), addMember };
  };

  return {
    request,
    updateMembership,
    createOrganisation,
    signIn: async (email: string, password: string) => {
      const grant = await request('POST', '/auth/login', { email, password });
      const [organisation] = await request('GET', '/orgs', undefined, grant.accessToken);
      return toMember(grant, email, organisation.id);
    },
    /** Also runs the scheduled sweeps. Needs `test.use({ hasOwnServer: true })`. */
    advanceClock: (seconds: number) => request('POST', `/test/clock?seconds=${seconds}`),
    listMails: (recipient: string) => request('GET', `/test/mails?recipient=${recipient}`),
  };
};

export type Api = ReturnType<typeof createApi>;
export type Member = Awaited<ReturnType<Api['signIn']>>;

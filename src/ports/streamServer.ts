/** Serves the phone's files to a TV. Calls take effect in the order that they were made. */
export interface StreamServer {
  /**
   * Starts listening if need be, and gives the file's URL at the phone's present address. A file keeps its token
   * until `stop`. Rejects with a `CastError`: `noWifi` or `fileUnavailable`.
   */
  share(uri: string, mime: string): Promise<string>;
  /** Closes every socket but keeps the port and the tokens. For iOS, which takes a suspended app's sockets. */
  suspend(): Promise<void>;
  /**
   * Listens again after `suspend` or a change of Wi-Fi, and otherwise disturbs nothing. After `moved` the URLs given
   * out are dead, since the address or port is another: share again and reload the TV.
   */
  resume(): Promise<'unchanged' | 'moved' | 'noWifi'>;
  /** For good: every token dies. */
  stop(): Promise<void>;
}

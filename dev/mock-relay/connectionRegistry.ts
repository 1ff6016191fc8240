export interface Connection {
  readonly subscribedDeviceIds: Set<string>;
  /** False once the connection is closed or muted. */
  isResponsive(): boolean;
  sendFrame(text: string): void;
  mute(): void;
  /** Forgets a connection that the client closed. */
  remove(): void;
  /** Closes the connection from the relay's side. */
  drop(): void;
}

export interface ConnectionRegistry {
  addConnection(sendFrame: (text: string) => void, onDrop?: () => void): Connection;
  getConnections(): Connection[];
}

export function createConnectionRegistry(): ConnectionRegistry {
  const connections = new Set<Connection>();

  return {
    addConnection(sendFrame, onDrop) {
      let isMuted = false;
      const connection: Connection = {
        subscribedDeviceIds: new Set(),
        isResponsive: () => connections.has(connection) && !isMuted,
        sendFrame(text) {
          if (connection.isResponsive()) {
            sendFrame(text);
          }
        },
        mute() {
          isMuted = true;
        },
        remove() {
          connections.delete(connection);
        },
        drop() {
          if (connections.delete(connection)) {
            onDrop?.();
          }
        },
      };
      connections.add(connection);
      return connection;
    },
    getConnections: () => [...connections],
  };
}

import socket
from contextlib import suppress
from threading import Thread


class TcpProxy:
    """Forwards a loopback port to a service. While stopped, it drops every connection."""

    def __init__(self, target_host, target_port):
        self.target_address = (target_host, target_port)
        self.server = socket.create_server(("127.0.0.1", 0))
        self.port = self.server.getsockname()[1]
        self.connections = []
        self.is_forwarding = True
        self.refusal_count = 0

    def __enter__(self):
        Thread(target=self.accept_connections, daemon=True).start()
        return self

    def __exit__(self, *_):
        self.stop_forwarding()
        close_sockets(self.server)

    def resume_forwarding(self):
        self.is_forwarding = True

    def stop_forwarding(self):
        self.is_forwarding = False
        close_sockets(*self.connections)

    def accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self.server.accept()
                if not self.is_forwarding:
                    self.refusal_count += 1
                    close_sockets(client)
                    continue
                target = socket.create_connection(self.target_address)
                self.connections += [client, target]
                Thread(target=self.forward_bytes, args=(client, target), daemon=True).start()
                Thread(target=self.forward_bytes, args=(target, client), daemon=True).start()

    def forward_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                destination.sendall(data)
        close_sockets(source, destination)


def close_sockets(*sockets):
    for open_socket in sockets:
        with suppress(OSError):
            open_socket.shutdown(socket.SHUT_RDWR)
        open_socket.close()

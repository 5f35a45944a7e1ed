package cluster

import (
	"context"
	"io"
	"net"
)

// Proxy forwards TCP connections to a service. While it is closed the service appears stopped, but keeps its data.
type Proxy struct {
	address string
	target  string
	stop    func()
}

func newProxy(target string) *Proxy {
	address, _ := reserveAddress()
	return &Proxy{address: address, target: target, stop: func() {}}
}

// Open starts to accept connections.
func (p *Proxy) Open() error {
	listener, err := net.Listen("tcp", p.address)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(context.Background())
	p.stop = func() {
		_ = listener.Close()
		cancel()
	}
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			go p.forwardConnection(ctx, connection)
		}
	}()
	return nil
}

// Close cuts every connection and refuses new ones.
func (p *Proxy) Close() {
	p.stop()
}

func (p *Proxy) forwardConnection(ctx context.Context, client net.Conn) {
	defer client.Close()
	service, err := net.Dial("tcp", p.target)
	if err != nil {
		return
	}
	defer context.AfterFunc(ctx, func() { _ = service.Close() })()
	go func() {
		_, _ = io.Copy(service, client)
		_ = service.Close()
	}()
	_, _ = io.Copy(client, service)
}

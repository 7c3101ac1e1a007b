package testenv

import (
	"context"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, and simulates an outage of its target.
type Proxy struct {
	address string
	mutex   sync.Mutex
	// uptime is cancelled during an outage.
	uptime    context.Context
	endUptime context.CancelFunc
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func startProxy(t testing.TB, targetNetwork, targetAddress string) *Proxy {
	listener := listenOnLoopback(t)
	proxy := &Proxy{address: listener.Addr().String()}
	proxy.EndOutage()
	t.Cleanup(proxy.StartOutage)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.mutex.Lock()
			go forwardConnection(proxy.uptime, client, targetNetwork, targetAddress)
			proxy.mutex.Unlock()
		}
	}()
	return proxy
}

// StartOutage closes all connections, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(context.Background())
}

func forwardConnection(ctx context.Context, client net.Conn, network, address string) {
	defer client.Close()
	target, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer target.Close()

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	copyUntilClosed := func(destination, source net.Conn) {
		buffer := make([]byte, 32<<10)
		for {
			count, err := source.Read(buffer)
			if ctx.Err() != nil || err != nil {
				break
			}
			if _, err := destination.Write(buffer[:count]); err != nil {
				break
			}
		}
		cancel()
	}
	go copyUntilClosed(target, client)
	go copyUntilClosed(client, target)
	<-ctx.Done()
}

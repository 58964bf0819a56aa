//! Serves a router on a loopback port until the test ends.

use std::net::SocketAddr;

use axum::Router;
use tokio::net::TcpListener;

pub async fn serve_on_loopback(router: Router) -> SocketAddr {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    tokio::spawn(axum::serve(listener, router).into_future());
    address
}

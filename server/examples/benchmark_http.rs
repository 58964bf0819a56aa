//! Sends GET requests to a loopback port in a closed loop, and prints the rate and p95 as one JSON
//! line. It shares the CPU with the server, so it uses blocking sockets and does not parse bodies.

use std::io::{BufRead, BufReader, Read, Write};
use std::net::{Ipv4Addr, TcpStream};
use std::time::{Duration, Instant};
use std::{io, thread};

use anyhow::{Context, ensure};
use clap::Parser;
use rand::seq::IndexedRandom;
use serde_json::json;

const READ_BUFFER_BYTES: usize = 256 * 1024;
const READ_TIMEOUT: Duration = Duration::from_secs(30);

/// Reads access tokens from stdin, one on each line. Each request takes one at random.
#[derive(Parser)]
struct Arguments {
    port: u16,
    path: String,
    client_count: usize,
    seconds: u64,
}

fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let build_request = |token| {
        let path = &arguments.path;
        format!("GET {path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {token}\r\n\r\n")
    };
    let tokens = io::read_to_string(io::stdin())?;
    let requests: Vec<String> = tokens.lines().map(build_request).collect();

    let started_at = Instant::now();
    let deadline = started_at + Duration::from_secs(arguments.seconds);
    let mut latencies = thread::scope(|scope| {
        let clients: Vec<_> = (0..arguments.client_count)
            .map(|_| scope.spawn(|| run_client(arguments.port, &requests, deadline)))
            .collect();
        let results = clients
            .into_iter()
            .map(|client| client.join().expect("a client thread panicked"));
        results.collect::<anyhow::Result<Vec<_>>>()
    })?
    .concat();
    let requests_per_second = latencies.len() as f64 / started_at.elapsed().as_secs_f64();

    latencies.sort();
    let p95 = latencies
        .get(latencies.len() * 95 / 100)
        .context("no request was sent")?;
    let report =
        json!({ "requestsPerSecond": requests_per_second, "p95Ms": p95.as_secs_f64() * 1e3 });
    println!("{report}");
    Ok(())
}

/// Returns the latency of each request on one connection.
fn run_client(port: u16, requests: &[String], deadline: Instant) -> anyhow::Result<Vec<Duration>> {
    let stream = TcpStream::connect((Ipv4Addr::LOCALHOST, port))?;
    stream.set_nodelay(true)?;
    stream.set_read_timeout(Some(READ_TIMEOUT))?;
    let mut connection = BufReader::with_capacity(READ_BUFFER_BYTES, stream);
    let mut latencies = Vec::new();
    while Instant::now() < deadline {
        let request = requests
            .choose(&mut rand::rng())
            .context("stdin has no token")?;
        let sent_at = Instant::now();
        connection.get_mut().write_all(request.as_bytes())?;
        read_response(&mut connection)?;
        latencies.push(sent_at.elapsed());
    }
    Ok(latencies)
}

/// Fails unless the response is a complete 200.
fn read_response(connection: &mut impl BufRead) -> anyhow::Result<()> {
    let mut lines = connection.lines();
    let status_line = lines.next().context("the server closed the connection")??;
    ensure!(
        status_line == "HTTP/1.1 200 OK",
        "expected status 200, found {status_line}"
    );
    let mut content_length = None;
    for line in lines {
        let line = line?;
        if line.is_empty() {
            break;
        }
        if let Some(value) = line.strip_prefix("content-length: ") {
            content_length = Some(value.parse()?);
        }
    }
    let content_length = content_length.context("the response has no content-length")?;
    let byte_count = io::copy(&mut connection.take(content_length), &mut io::sink())?;
    ensure!(byte_count == content_length, "the body is truncated");
    Ok(())
}

//! A DNS server on a loopback port, which answers with the TXT records that a test sets.

use std::collections::HashMap;
use std::net::{Ipv4Addr, SocketAddr};
use std::sync::{Arc, Mutex};

use mail_auth::MessageAuthenticator;
use mail_auth::hickory_resolver::config::{
    ConnectionConfig, NameServerConfig, ResolverConfig, ResolverOpts,
};
use mail_auth::hickory_resolver::proto::op::{Message, ResponseCode};
use mail_auth::hickory_resolver::proto::rr::rdata::TXT;
use mail_auth::hickory_resolver::proto::rr::{RData, Record};
use tokio::net::UdpSocket;

type Answers = Mutex<HashMap<String, Result<String, ResponseCode>>>;

pub struct TestDns {
    address: SocketAddr,
    answers: Arc<Answers>,
}

impl TestDns {
    pub async fn start() -> Self {
        let socket = UdpSocket::bind((Ipv4Addr::LOCALHOST, 0)).await.unwrap();
        let dns = Self {
            address: socket.local_addr().unwrap(),
            answers: Arc::default(),
        };
        tokio::spawn(answer_queries(socket, dns.answers.clone()));
        dns
    }

    pub fn build_resolver(&self) -> MessageAuthenticator {
        let mut connection = ConnectionConfig::udp();
        connection.port = self.address.port();
        let server = NameServerConfig::new(self.address.ip(), true, vec![connection]);
        let config = ResolverConfig::from_parts(None, Vec::new(), vec![server]);
        MessageAuthenticator::new(config, ResolverOpts::default()).unwrap()
    }

    pub fn set_txt_record(&self, name: &str, text: &str) {
        self.answers
            .lock()
            .unwrap()
            .insert(format!("{name}."), Ok(text.to_owned()));
    }

    /// Makes SPF pass for mail that tests send as `domain`.
    pub fn authorise_loopback(&self, domain: &str) {
        self.set_txt_record(domain, "v=spf1 ip4:127.0.0.1 -all");
    }

    pub fn set_server_failure(&self, name: &str) {
        self.answers
            .lock()
            .unwrap()
            .insert(format!("{name}."), Err(ResponseCode::ServFail));
    }
}

async fn answer_queries(socket: UdpSocket, answers: Arc<Answers>) {
    let mut buffer = [0; 1500];
    while let Ok((length, client)) = socket.recv_from(&mut buffer).await {
        let mut response = Message::from_vec(&buffer[..length])
            .unwrap()
            .into_response();
        let name = response.queries[0].name().clone();
        let answer = answers
            .lock()
            .unwrap()
            .get(&name.to_lowercase().to_ascii())
            .cloned();
        match answer.unwrap_or(Err(ResponseCode::NXDomain)) {
            // A TTL of zero keeps the answer out of the resolver's cache.
            Ok(text) => response.answers.push(Record::from_rdata(
                name,
                0,
                RData::TXT(TXT::try_new([text.into_bytes()].into_iter()).unwrap()),
            )),
            Err(code) => response.metadata.response_code = code,
        }
        socket
            .send_to(&response.to_vec().unwrap(), client)
            .await
            .unwrap();
    }
}

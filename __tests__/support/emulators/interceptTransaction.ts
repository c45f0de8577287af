import { ConnectionError } from '@/api/cloudErrors';

/**
 * Lets the device's next Firestore transaction commit, and holds back its reply. `committed` resolves
 * at the commit; `deliverReply` and `loseReply` settle the device's call.
 */
export function interceptTransaction(device) {
  const { records } = device.connection;
  const { runTransaction } = records;
  const interception = {};
  interception.committed = new Promise(resolveCommitted => {
    records.runTransaction = async body => {
      records.runTransaction = runTransaction;
      const result = await runTransaction(body);
      return new Promise((resolve, reject) => {
        interception.deliverReply = () => resolve(result);
        interception.loseReply = () => reject(new ConnectionError());
        resolveCommitted();
      });
    };
  });
  return interception;
}

/**
 * Holds back the first read of the device's next Firestore transaction, as a stalled connection does.
 * `started` resolves at that point; `resume` lets it go on, and resolves once its body has ended.
 */
export function delayTransaction(device) {
  const { records } = device.connection;
  const { runTransaction } = records;
  const delay = {};
  delay.started = new Promise(resolveStarted => {
    records.runTransaction = body => {
      records.runTransaction = runTransaction;
      return runTransaction(
        remote =>
          new Promise((resolve, reject) => {
            delay.resume = () => body(remote).then(resolve, reject);
            resolveStarted();
          }),
      );
    };
  });
  return delay;
}
